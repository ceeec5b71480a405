import { TextInput, type TextInputProps } from '@mantine/core';

export function UrlInput(props: TextInputProps) {
  return (
    <TextInput
      type="url"
      placeholder="https://"
      autoCapitalize="none"
      {...props}
    />
  );
}
