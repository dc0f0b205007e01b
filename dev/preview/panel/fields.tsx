import {type PropsWithChildren, useState} from 'react';

export function Section({title, children}: PropsWithChildren<{title: string}>) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface SwitchFieldProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function SwitchField({label, isChecked, onChange}: SwitchFieldProps) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectFieldProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function SelectField<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectFieldProps<Value>) {
  return (
    <label className="field">
      {label}
      <select
        value={value}
        onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([option, optionLabel]) => (
          <option key={option} value={option}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

interface TextActionProps {
  label: string;
  placeholder: string;
  actionLabel: string;
  onSubmit(text: string): void;
}

export function TextAction({
  label,
  placeholder,
  actionLabel,
  onSubmit,
}: TextActionProps) {
  const [text, setText] = useState('');
  return (
    <form
      className="field"
      onSubmit={event => {
        event.preventDefault();
        onSubmit(text.trim());
        setText('');
      }}>
      <input
        type="text"
        dir="auto"
        aria-label={label}
        placeholder={placeholder}
        value={text}
        onChange={event => setText(event.target.value)}
      />
      <button disabled={text.trim() === ''}>{actionLabel}</button>
    </form>
  );
}
