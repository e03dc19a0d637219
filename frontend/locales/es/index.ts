import type { en } from '../en';
import { common } from './common';
import { errors } from './errors';

export const es: typeof en = {
  common,
  errors,
};
