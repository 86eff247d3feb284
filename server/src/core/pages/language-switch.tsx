import { languageCodes, languages } from '@home-saree/domain/text';
import type { FastifyRequest } from 'fastify';
import { readerOf } from '../languages';

/** Links to this same page in each language. */
export function LanguageSwitch({ request }: { request: FastifyRequest }) {
  const reader = readerOf(request);
  return (
    <nav class="languages" aria-label={reader.t('ui.language')}>
      {languageCodes.map((code) => (
        <a
          key={code}
          href={`?${new URLSearchParams({ ...(request.query as object), lang: code })}`}
          lang={code}
          hreflang={code}
          aria-current={code === reader.code || undefined}
        >
          {languages[code].name}
        </a>
      ))}
    </nav>
  );
}
