import type { LinkedProvider } from '@taxi/domain/escalation/settings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProviderSearch } from '@/parts/providers/ProviderSearch';
import { searchKey } from '@/parts/search-key';
import { Button, Column, IconButton, ListRow, Row, Text, useLayout } from '@/ui';
import { WaitsSheet } from './WaitsSheet';

const SHOWN = 12;

interface ProviderOrderProps {
  providers: LinkedProvider[];
  onChange: (providers: LinkedProvider[]) => void;
}

/** The placed providers come first. Moving another up places it, and moving the last one down takes its place away. */
export function ProviderOrder({ providers, onChange }: ProviderOrderProps) {
  const { t } = useTranslation(['partners', 'directory']);
  const WaitsButton = useLayout().isWide ? Button : IconButton;
  const [editing, setEditing] = useState<LinkedProvider>();
  const [query, setQuery] = useState('');
  const wanted = searchKey(query);
  const matches = wanted
    ? providers.filter(({ providerName }) => searchKey(providerName).includes(wanted))
    : providers;
  const placedCount = providers.filter(({ isPlaced }) => isPlaced).length;

  function move(provider: LinkedProvider, place: number, isPlaced: boolean) {
    const others = providers.filter((other) => other !== provider);
    onChange([...others.slice(0, place), { ...provider, isPlaced }, ...others.slice(place)]);
  }

  function replace(changed: LinkedProvider) {
    onChange(
      providers.map((provider) => (provider.providerOrgId === changed.providerOrgId ? changed : provider)),
    );
    setEditing(undefined);
  }

  return (
    <Column>
      {providers.length > SHOWN && (
        <ProviderSearch label={t('escalation.find')} value={query} onChangeText={setQuery} />
      )}
      {matches.slice(0, SHOWN).map((provider) => {
        const { providerName: name, isPlaced } = provider;
        const place = providers.indexOf(provider);
        const waits = t('escalation.waits', {
          remind: provider.remindAfterMin,
          escalate: provider.escalateAfterMin,
        });
        return (
          <ListRow
            key={provider.providerOrgId}
            leading={
              <Text variant="figure" color={isPlaced ? 'text' : 'textMuted'}>
                {isPlaced ? place + 1 : '–'}
              </Text>
            }
            title={name}
            subtitle={provider.takesForwarded ? waits : `${waits}\n${t('escalation.skipped')}`}
            trailing={
              <Row gap="xxs">
                <WaitsButton
                  icon={Timer}
                  label={t('escalation.waitsButton')}
                  aria-label={t('escalation.edit', { name })}
                  onPress={() => setEditing(provider)}
                />
                <IconButton
                  icon={ArrowUp}
                  label={t('escalation.moveUp', { name })}
                  disabled={isPlaced && place === 0}
                  onPress={() => move(provider, isPlaced ? place - 1 : placedCount, true)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('escalation.moveDown', { name })}
                  disabled={!isPlaced}
                  onPress={() => move(provider, place + 1, place + 1 < placedCount)}
                />
              </Row>
            }
          />
        );
      })}
      {(matches.length === 0 || matches.length > SHOWN) && (
        <ListRow
          title={
            matches.length === 0
              ? t('directory:noMatches')
              : t('directory:more', { count: matches.length - SHOWN })
          }
        />
      )}
      {editing && <WaitsSheet provider={editing} onSave={replace} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}
