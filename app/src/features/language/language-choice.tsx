import { languageCodes, languages, t, type LanguageCode } from '@home-saree/domain/text';
import { chooseLanguage, useLanguage } from '@/lib/language';
import { toast } from '@/platform/toast';
import { ChipGroup } from '@/ui/chip-group';

const options = languageCodes.map((value) => ({ value, label: languages[value].name }));

const choose = (code: LanguageCode) => chooseLanguage(code).catch(() => toast.error(t('words.unreachable')));

/** Each language is named in its own script, so she can find hers whichever is showing. */
export function LanguageChoice() {
  return (
    <ChipGroup label={t('ui.language')} hideLabel options={options} value={useLanguage()} onChange={choose} />
  );
}
