// Form fields for react-hook-form. Each has a label above it and its error below.
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref, type RefObject } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { TextInput, type TextInputProps, type View } from 'react-native';
import { space } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { parseDecimal } from '@/utils/parse-decimal';
import { Chips, type Option } from './chips';
import { Choice } from './choice';
import { DateInput } from './date-input';
import { Column } from './layout';
import { reveal } from './reveal';
import { useFieldStyles } from './styles/field.styles';
import { Text } from './text';
import { Toggle } from './toggle';

const MOST_CHIPS = 5;

interface FrameProps {
  label: string;
  hint?: string;
  /** Share a Row equally with its neighbours. */
  grow?: boolean;
}

interface FieldProps<Values extends FieldValues, Output> extends FrameProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

interface FieldFrameProps extends FrameProps {
  error?: string;
  /** The field's `ref`, which the form focuses when this is the first field that it refuses. */
  fieldRef?: Ref<{ focus(): void }>;
  input?: RefObject<TextInput | null>;
  children: ReactNode;
}

export function FieldFrame({ label, hint, grow, error, fieldRef, input, children }: FieldFrameProps) {
  const frame = useRef<View>(null);
  const [refusals, setRefusals] = useState(0);
  const revealed = useRef(0);
  useImperativeHandle(fieldRef, () => ({
    focus() {
      input?.current?.focus();
      setRefusals((count) => count + 1);
    },
  }));
  // The error is drawn only after the focus has come.
  useEffect(() => {
    if (!error || revealed.current === refusals) return;
    revealed.current = refusals;
    reveal(frame.current, error, input !== undefined);
  }, [error, refusals, input]);
  return (
    <Column ref={frame} gap={space.tight} grow={grow}>
      <Text variant="control">{label}</Text>
      {children}
      {error ? (
        <Text variant="secondary" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && hint !== error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

type InputProps = FrameProps & TextInputProps & Pick<FieldFrameProps, 'error' | 'fieldRef'>;

function Input({ label, hint, grow, error, fieldRef, ...input }: InputProps) {
  const styles = useFieldStyles();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  return (
    <FieldFrame label={label} hint={hint} grow={grow} error={error} fieldRef={fieldRef} input={inputRef}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        placeholderTextColor={palette.quiet}
        style={[styles.box, styles.input, input.multiline && styles.multiline, Boolean(error) && styles.invalid]}
        {...input}
      />
    </FieldFrame>
  );
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Values, Output> & TextInputProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Input
      {...input}
      fieldRef={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

interface NumberFieldProps {
  /** What the form holds while the field is blank. */
  blank?: null;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

/** The form holds a number, whether the user typed "12,5" or "12.5". */
export function NumberField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & TextInputProps & NumberFieldProps,
) {
  const { control, name, blank, signed, ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();
  // react-hook-form answers an undefined value with the default, which must not refill a field just emptied.
  const typedStands = typed && (Object.is(typed.value, value) || typed.value === undefined);

  function type(text: string) {
    const parsed = parseDecimal(text) ?? blank;
    setTyped({ text, value: parsed });
    onChange(parsed);
  }

  return (
    <Input
      {...input}
      fieldRef={ref}
      keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
      value={typedStands ? typed.text : String(value ?? '')}
      onChangeText={type}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

/** Chips for a few options, and a searchable sheet for more. */
export function ChoiceField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { options: readonly Option<unknown>[] },
) {
  const { control, name, options, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  const Picker = options.length > 0 && options.length <= MOST_CHIPS ? Chips : Choice;
  return (
    <FieldFrame {...frame} fieldRef={field.ref} error={fieldState.error?.message}>
      <Picker label={frame.label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function DateField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output> & { withTime?: boolean },
) {
  const { control, name, withTime, ...frame } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame {...frame} fieldRef={field.ref} error={fieldState.error?.message}>
      <DateInput label={frame.label} withTime={withTime} value={field.value ?? ''} onChange={field.onChange} />
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return <Toggle label={label} hint={hint} value={Boolean(field.value)} onChange={field.onChange} />;
}
