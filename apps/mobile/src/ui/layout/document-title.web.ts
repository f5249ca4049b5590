import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';
import { i18n } from '@/i18n';

const useTab = create(() => ({ title: '', count: 0 }));

useTab.subscribe(({ title, count }) => {
  document.title = `${count > 0 ? `(${count}) ` : ''}${title} · ${i18n.t('appName')}`;
});

export function useDocumentTitle(title: string) {
  useFocusEffect(useCallback(() => useTab.setState({ title }), [title]));
}

export function useTitleCount(count: number) {
  useEffect(() => {
    useTab.setState({ count });
    return () => useTab.setState({ count: 0 });
  }, [count]);
}
