import { useMemo } from 'react';

/** Returns a copy of JSON data that keeps its identity for as long as the data is equal. */
export function useStableValue<Value>(value: Value): Value {
  const json = JSON.stringify({ value });
  return useMemo(() => JSON.parse(json).value, [json]);
}
