import { PasswordInput, type PasswordInputProps } from '@mantine/core';

interface Props extends PasswordInputProps {
  email: string;
}

export function NewPasswordInput({ email, ...inputProps }: Props) {
  return (
    <>
      {/* Tells a password manager which account the password belongs to. */}
      <input hidden readOnly autoComplete="username" value={email} />
      <PasswordInput
        label="New password"
        description="At least 12 characters. A few unrelated words work well."
        autoComplete="new-password"
        {...inputProps}
      />
    </>
  );
}
