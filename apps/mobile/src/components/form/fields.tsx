import { useState } from 'react';
import { formatLongDate } from '../dates';
import { DayPicker, type DayChoice } from '../day-picker';
import { Dialog } from '../dialog';
import { ListCard } from '../list-card';
import { ListRow } from '../list-row';
import { TextBox, type TextBoxProps } from './text-box';

/** The part of a `form.Field` that holds text. */
interface TypedField {
  state: { value: string; meta: { errors: readonly ({ message: string } | undefined)[] } };
  handleChange(text: string): void;
  handleBlur(): void;
}

type FieldProps = { field: TypedField } & Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur'>;

export function TextField({ field, error, ...box }: FieldProps) {
  return (
    <TextBox
      {...box}
      value={field.state.value}
      error={field.state.meta.errors[0]?.message ?? error}
      onChangeText={field.handleChange}
      onBlur={field.handleBlur}
    />
  );
}

/** Pairs with `numberInput`. The decimal keypad has no minus, so `signed` asks for a fuller one. */
export function NumberField({
  whole,
  signed,
  ...props
}: FieldProps & { whole?: boolean; signed?: boolean }) {
  const unsigned = whole ? 'number-pad' : 'decimal-pad';
  const keypad = signed ? 'numbers-and-punctuation' : unsigned;
  return <TextField keyboardType={keypad} autoComplete="off" maxLength={16} {...props} />;
}

/** Pairs with `clockInput`. The number pad has no colon, so "2340" is read as 23:40. */
export function ClockField(props: FieldProps) {
  return <NumberField whole placeholder="hh:mm" maxLength={8} {...props} />;
}

/** A `YYYY-MM-DD` chosen from a calendar, so that no spelling of a date can be misread. */
export function DateField({
  field,
  label,
  ...limits
}: { field: TypedField; label: string } & Pick<DayChoice, 'first' | 'last'>) {
  const [picking, setPicking] = useState(false);
  const date = field.state.value;

  function pick(day: string) {
    setPicking(false);
    field.handleChange(day);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="calendar-clear-outline"
          title={formatLongDate(date, { year: true })}
          subtitle={label}
          onPress={() => setPicking(true)}
        />
      </ListCard>
      {picking && (
        <Dialog title={label} onClose={() => setPicking(false)}>
          <DayPicker {...limits} date={date} onChange={pick} />
        </Dialog>
      )}
    </>
  );
}
