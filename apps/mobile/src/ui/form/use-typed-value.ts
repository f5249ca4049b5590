import { useState } from 'react';

interface TypedValue {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  read: (typed: string) => string | null;
  write?: (value: string) => string;
}

/** A value that can be typed in many ways. Once the field is left, it shows how the text was understood. */
export function useTypedValue({ value, onChange, read, write = String }: TypedValue) {
  const [typed, setTyped] = useState<string | null>(null);
  const [isUnreadable, setUnreadable] = useState(false);

  function showValue() {
    setTyped(null);
    setUnreadable(false);
  }

  return {
    isUnreadable,
    choose(chosen: string) {
      showValue();
      onChange(chosen);
    },
    input: {
      value: typed ?? (value ? write(value) : ''),
      selectTextOnFocus: true,
      onChangeText(text: string) {
        setTyped(text);
        setUnreadable(false);
        onChange(read(text));
      },
      onBlur: () => (typed?.trim() && !read(typed) ? setUnreadable(true) : showValue()),
    },
  };
}
