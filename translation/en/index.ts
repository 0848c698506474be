import {advice} from './advice';
import {capture} from './capture';
import {checks} from './checks';
import {common} from './common';
import {emergency} from './emergency';
import {failures} from './failures';
import {guides} from './guides';
import {home} from './home';
import {names} from './names';
import {privacy} from './privacy';
import {result} from './result';
import {settings} from './settings';

export const en = {
  advice,
  capture,
  checks,
  common,
  emergency,
  failures,
  guides,
  home,
  names,
  privacy,
  result,
  settings,
};
