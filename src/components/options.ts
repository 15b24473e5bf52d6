import type { IconName } from './Icon';

/** A choice in a segmented control, a chip group or a select. */
export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: IconName;
}
