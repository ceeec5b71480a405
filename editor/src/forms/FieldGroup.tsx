import { Input } from '@mantine/core';
import { useId, type ReactNode } from 'react';

interface Props {
  label: string;
  description?: string;
  error?: ReactNode;
  children: ReactNode;
}

/** A label and an error for several controls that make up one value. */
export function FieldGroup({ label, description, error, children }: Props) {
  const id = useId();
  return (
    <Input.Wrapper
      id={id}
      label={label}
      labelElement="div"
      description={description}
      error={error}
      errorProps={{ mt: 6 }}
      role="group"
      aria-labelledby={`${id}-label`}
      aria-describedby={error ? `${id}-error` : undefined}
      mod={{ 'invalid-group': Boolean(error) }}
      tabIndex={-1}
      style={{ outline: 'none' }}
    >
      {children}
    </Input.Wrapper>
  );
}
