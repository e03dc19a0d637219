import { common } from './common';
import { errors } from './errors';
import { map } from './map';
import { nearby } from './nearby';
import { north } from './north';
import { plotPicker } from './plotPicker';
import { pool } from './pool';
import { projects } from './projects';
import { sun } from './sun';

export const en = {
  common,
  errors,
  map,
  nearby,
  north,
  plotPicker,
  pool,
  projects,
  sun,
};
