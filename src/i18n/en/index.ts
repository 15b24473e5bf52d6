import { common } from './common';
import { components } from './components';
import { dates } from './dates';
import { device } from './device';

export const en = { common, components, dates, device };
