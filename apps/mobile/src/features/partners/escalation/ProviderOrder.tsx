import type { LinkedProvider } from '@taxi/domain/escalation/settings';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, ListRow, Row, Text, useLayout } from '@/ui';
import { WaitsSheet } from './WaitsSheet';

interface ProviderOrderProps {
  providers: LinkedProvider[];
  onChange: (providers: LinkedProvider[]) => void;
}

export function ProviderOrder({ providers, onChange }: ProviderOrderProps) {
  const { t } = useTranslation('partners');
  const WaitsButton = useLayout().isWide ? Button : IconButton;
  const [editing, setEditing] = useState<LinkedProvider>();

  function move(provider: LinkedProvider, place: number) {
    const others = providers.filter((other) => other !== provider);
    onChange([...others.slice(0, place), provider, ...others.slice(place)]);
  }

  function replace(changed: LinkedProvider) {
    onChange(
      providers.map((provider) => (provider.providerOrgId === changed.providerOrgId ? changed : provider)),
    );
    setEditing(undefined);
  }

  return (
    <Column>
      {providers.map((provider, place) => {
        const name = provider.providerName;
        const waits = t('escalation.waits', {
          remind: provider.remindAfterMin,
          escalate: provider.escalateAfterMin,
        });
        return (
          <ListRow
            key={provider.providerOrgId}
            leading={<Text variant="figure">{place + 1}</Text>}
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
                  disabled={place === 0}
                  onPress={() => move(provider, place - 1)}
                />
                <IconButton
                  icon={ArrowDown}
                  label={t('escalation.moveDown', { name })}
                  disabled={place === providers.length - 1}
                  onPress={() => move(provider, place + 1)}
                />
              </Row>
            }
          />
        );
      })}
      {editing && <WaitsSheet provider={editing} onSave={replace} onClose={() => setEditing(undefined)} />}
    </Column>
  );
}
