import { Controller } from 'react-hook-form';
import type { BarcodeFormat } from '../../domain/passBarcode';
import { useToday } from '../../hooks/useDevice';
import type { PassForm } from '../../hooks/usePassForm';
import { DateField } from '../common/DateField';
import { FormField } from '../common/FormField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

const FORMAT_LABELS: Record<BarcodeFormat, string> = {
  code128: 'Barcode',
  qr: 'QR code',
};

export function PassFields({ form }: { form: PassForm }) {
  const { control } = form;
  const endOfYear = `${useToday().slice(0, 4)}-12-31`;
  return (
    <>
      <Controller
        control={control}
        name="number"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Pass number"
            placeholder="As printed on your card"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            spellCheck={false}
            keyboardType="ascii-capable"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('holderLabel')}
          />
        )}
      />
      <Controller
        control={control}
        name="holderLabel"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Holder label"
            placeholder="Optional, like Family car"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            autoComplete="off"
            enterKeyHint="done"
          />
        )}
      />
      <Controller
        control={control}
        name="expiry"
        render={({ field, fieldState }) => (
          <DateField
            label="Expiry date"
            value={field.value || null}
            suggestedDate={endOfYear}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="barcodeFormat"
        render={({ field, fieldState }) => (
          <FormField label="Show as" error={fieldState.error?.message}>
            <SegmentedControl
              label="Show as"
              options={FORMAT_LABELS}
              value={field.value}
              onChange={field.onChange}
            />
          </FormField>
        )}
      />
    </>
  );
}
