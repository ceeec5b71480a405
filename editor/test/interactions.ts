import { fireEvent, screen } from '@testing-library/react';
import userEvent from '@testing-library/user-event';

// Queries by text and label: those by role are slow on Mantine's markup.

export function findField(label: string) {
  return screen.findByLabelText<HTMLInputElement>(label, {
    selector: 'input, textarea, select',
  });
}

export async function fillField(label: string, value: string) {
  fireEvent.change(await findField(label), { target: { value } });
}

export async function clickText(text: string | RegExp) {
  await userEvent.click(await screen.findByText(text));
}
