interface LabeledSelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export const LabeledSelect = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: LabeledSelectProps<Value>) => (
  <label style={{ display: 'grid', gridTemplateColumns: '1fr 1fr', alignItems: 'center' }}>
    {label}
    <select
      value={value}
      onChange={(event) => onChange(event.target.value as Value)}
      style={{ padding: 6 }}
    >
      {options.map((option) => (
        <option key={option}>{option}</option>
      ))}
    </select>
  </label>
);
