import { i18n } from '@/i18n';
import { catalogues } from '@/i18n/catalogues';

for (const [language, namespaces] of Object.entries(catalogues)) {
  for (const [namespace, texts] of Object.entries(namespaces))
    i18n.addResourceBundle(language, namespace, texts);
}
