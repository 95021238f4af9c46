import { useState } from 'react';

/** The value as it first was. A form keeps its record this way, even while it slides away after Delete. */
export const useFirst = <Value>(value: Value): Value => useState(() => value)[0];
