import { useState } from 'react';

/** Follows the value, and keeps the last one for as long as `holding` lasts. */
export function useHeldWhile<Value>(holding: boolean, value: Value): Value {
  const [held, setHeld] = useState(value);
  if (!holding && held !== value) setHeld(value);
  return holding ? held : value;
}
