import { ai } from './en/ai';
import { clipboard } from './en/clipboard';
import { common } from './en/common';
import { companion } from './en/companion';
import { keys } from './en/keys';
import { languages } from './en/languages';
import { toolbar } from './en/toolbar';

export const en = {
  ...ai,
  ...clipboard,
  ...common,
  ...companion,
  ...keys,
  ...languages,
  ...toolbar,
};
