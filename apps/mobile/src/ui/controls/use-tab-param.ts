import { router, useLocalSearchParams } from 'expo-router';

/** A tab that lives in the URL, so that it can be linked to. An unknown one gives the usual one. */
export function useTabParam<Tab extends string>(param: string, tabs: readonly Tab[], usual: NoInfer<Tab>) {
  const asked = useLocalSearchParams()[param];
  const choose = (tab: Tab) => router.setParams({ [param]: tab });
  return [tabs.find((tab) => tab === asked) ?? usual, choose] as const;
}
