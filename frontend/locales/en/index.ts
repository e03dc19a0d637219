import { account } from './account';
import { articles } from './articles';
import { cast } from './cast';
import { ar } from './ar';
import { capture } from './capture';
import { catalog } from './catalog';
import { common } from './common';
import { compare } from './compare';
import { companyConsole } from './companyConsole';
import { inbox } from './inbox';
import { editor } from './editor';
import { importMessages } from './importMessages';
import { currencyNames } from './currencyNames';
import { errors } from './errors';
import { map } from './map';
import { modelDetail } from './modelDetail';
import { nearby } from './nearby';
import { north } from './north';
import { numberField } from './numberField';
import { onboarding } from './onboarding';
import { plotPicker } from './plotPicker';
import { pool } from './pool';
import { profile } from './profile';
import { projects } from './projects';
import { quotes } from './quotes';
import { sun } from './sun';
import { sunHours } from './sunHours';
import { sync } from './sync';
import { tour } from './tour';

export const en = {
  account,
  articles,
  cast,
  ar,
  capture,
  catalog,
  common,
  compare,
  console: companyConsole,
  inbox,
  editor,
  importMessages,
  currencyNames,
  errors,
  map,
  modelDetail,
  nearby,
  north,
  numberField,
  onboarding,
  plotPicker,
  pool,
  profile,
  projects,
  sun,
  sunHours,
  sync,
  tour,
  quotes,
};
