import { account } from './account';
import { catalog } from './catalog';
import { common } from './common';
import { compare } from './compare';
import { errors } from './errors';
import { map } from './map';
import { modelDetail } from './modelDetail';
import { nearby } from './nearby';
import { north } from './north';
import { numberField } from './numberField';
import { plotPicker } from './plotPicker';
import { pool } from './pool';
import { projects } from './projects';
import { sun } from './sun';

export const en = {
  account,
  catalog,
  common,
  compare,
  errors,
  map,
  modelDetail,
  nearby,
  north,
  numberField,
  plotPicker,
  pool,
  projects,
  sun,
};
