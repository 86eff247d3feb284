import { en } from './en';
import { translator } from './translator';

export const t = translator(en);
