import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { i18n } from '../i18n';
import { createWording } from '../i18n/createWording';

const WordingContext = createContext(null);

export const useWording = () => useContext(WordingContext);

export function WordingProvider({ language, uses24Hours, year, children }) {
  const { t } = useTranslation('translation', { i18n, lng: language });
  const wording = useMemo(
    () => createWording({ t, language, uses24Hours, year }),
    [t, language, uses24Hours, year],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
