import type { MantineThemeComponents } from '@mantine/core';

import { MIN_TOUCH_SIZE, RADII } from '../../../src/styles/tokens';
import classes from './components.module.css';

const FIELD_NAMES = [
  'FileInput',
  'MultiSelect',
  'NativeSelect',
  'NumberInput',
  'PasswordInput',
  'Select',
  'Textarea',
  'TextInput',
];

export const COMPONENT_DEFAULTS: MantineThemeComponents = {
  ...Object.fromEntries(
    FIELD_NAMES.map(name => [name, { defaultProps: { size: 'md' } }]),
  ),
  ActionIcon: {
    defaultProps: {
      size: MIN_TOUCH_SIZE,
      radius: 'xl',
      variant: 'subtle',
      color: 'textMuted',
    },
  },
  Alert: {
    defaultProps: { radius: 'lg' },
    classNames: { message: classes.alertMessage },
  },
  Badge: {
    defaultProps: { variant: 'light', size: 'lg' },
    classNames: { root: classes.badge },
  },
  Button: {
    defaultProps: { size: 'md', radius: 'xl' },
    classNames: { root: classes.button },
  },
  Card: {
    defaultProps: { radius: 'lg', withBorder: true, padding: 'lg' },
    classNames: { root: classes.card },
  },
  Chip: {
    defaultProps: { size: 'md', variant: 'outline' },
    classNames: { label: classes.chip, iconWrapper: classes.chipIcon },
  },
  Input: { classNames: { wrapper: classes.inputWrapper } },
  InputWrapper: {
    defaultProps: {
      size: 'md',
      inputWrapperOrder: ['label', 'input', 'error', 'description'],
    },
    classNames: {
      label: classes.inputLabel,
      description: classes.inputDescription,
    },
  },
  Combobox: { defaultProps: { shadow: 'md', keepMounted: false } },
  Modal: {
    defaultProps: {
      centered: true,
      radius: RADII.sheet,
      padding: 'lg',
      closeButtonProps: { 'aria-label': 'Close', size: MIN_TOUCH_SIZE },
    },
    classNames: { title: classes.modalTitle },
  },
  Notification: {
    defaultProps: {
      withBorder: true,
      closeButtonProps: { 'aria-label': 'Dismiss' },
    },
  },
  Notifications: { classNames: { root: classes.notifications } },
  Pagination: {
    defaultProps: {
      size: MIN_TOUCH_SIZE,
      gap: 4,
      radius: 'xl',
      siblings: 0,
      hideWithOnePage: true,
      getControlProps: (control: string) => ({
        'aria-label': `Go to the ${control} page`,
      }),
    },
  },
  Pill: { classNames: { root: classes.pill } },
  SegmentedControl: {
    defaultProps: { size: 'md', fullWidth: true, withItemsBorders: false },
    classNames: {
      root: classes.segments,
      indicator: classes.segmentIndicator,
      label: classes.segmentLabel,
    },
  },
  Switch: { defaultProps: { size: 'md' } },
};
