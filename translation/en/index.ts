import {advice} from './advice';
import {capture} from './capture';
import {checks} from './checks';
import {common} from './common';
import {compare} from './compare';
import {emergency} from './emergency';
import {entry} from './entry';
import {entryForm} from './entryForm';
import {failures} from './failures';
import {guides} from './guides';
import {home} from './home';
import {log} from './log';
import {names} from './names';
import {privacy} from './privacy';
import {result} from './result';
import {settings} from './settings';
import {whatWorked} from './whatWorked';

export const en = {
  advice,
  capture,
  checks,
  common,
  compare,
  emergency,
  entry,
  entryForm,
  failures,
  guides,
  home,
  log,
  names,
  privacy,
  result,
  settings,
  whatWorked,
};
