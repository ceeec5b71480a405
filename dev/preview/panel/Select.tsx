export interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly Value[];
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) {
  return (
    <label>
      {label}
      <select
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
