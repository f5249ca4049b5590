import { linksApi } from '@taxi/domain/api/orgs';
import type { ProviderLink } from '@taxi/domain/orgs/model';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useLinks, useMember } from '@/sync';
import { Badge, Button, Column, ConfirmButton, EmptyState, ListRow, QueryPart, Section } from '@/ui';
import { ClaimRow } from './claim/ClaimRow';
import { LinkCode } from './LinkCode';
import { LinkSheet } from './LinkSheet';
import { PartnerInvites } from './PartnerInvites';
import { activeFirst, refresh } from './queries';

/** More are easier to find on the Providers screen. */
const MOST_PROVIDERS_LISTED = 20;

export function LinksSection() {
  const { role } = useMember();
  return (
    <>
      {role === 'operator' ? <LinkedProviders /> : <LinkedAssistanceCompanies />}
      <PartnerInvites />
    </>
  );
}

function LinkedProviders() {
  const { t } = useTranslation('team');
  const [isLinking, setLinking] = useState(false);
  return (
    <Section
      title={t('links.providers')}
      action={<Button icon={Link} label={t('links.add')} onPress={() => setLinking(true)} />}
    >
      <LinkList
        emptyHint={t('links.noProvidersHint')}
        otherSide={(link) => ({ id: link.providerOrgId, name: link.providerName, phone: link.providerPhone })}
      />
      {isLinking && <LinkSheet onClose={() => setLinking(false)} />}
    </Section>
  );
}

function LinkedAssistanceCompanies() {
  const { t } = useTranslation('team');
  const hasFailed = useLinks().isLoadingError;
  return (
    <Section
      title={t('links.assistanceCompanies')}
      description={t('links.codeHint')}
      action={
        <ConfirmButton
          icon={RefreshCw}
          label={t('links.renew')}
          question={t('links.renewQuestion')}
          consequence={t('links.renewConsequence')}
          onConfirm={() => api(linksApi.renewCode).then(() => refresh('links'))}
        />
      }
    >
      {/* The list says for both of them that they failed to load. */}
      {!hasFailed && <LinkCode />}
      <LinkList
        emptyHint={t('links.noCompaniesHint')}
        otherSide={(link) => ({
          id: link.assistanceOrgId,
          name: link.assistanceName,
          phone: link.assistancePhone,
        })}
      />
      <ClaimRow />
    </Section>
  );
}

interface LinkListProps {
  emptyHint: string;
  otherSide: (link: ProviderLink) => { id: string; name: string; phone: string };
}

function LinkList({ emptyHint, otherSide }: LinkListProps) {
  const { t } = useTranslation(['team', 'directory']);
  const isOperator = useMember().role === 'operator';
  return (
    <QueryPart query={useLinks()}>
      {(links) =>
        isOperator && links.length > MOST_PROVIDERS_LISTED ? (
          <ListRow
            title={t('directory:count', { count: links.filter(({ active }) => active).length })}
            href="/providers"
          />
        ) : (
          <Column>
            {links.length === 0 && <EmptyState icon={Link} title={t('links.none')} message={emptyHint} />}
            {activeFirst(links).map((link) => {
              const { id, name, phone } = otherSide(link);
              const unlink = (
                <ConfirmButton
                  variant="ghost"
                  label={t('links.unlink')}
                  question={t('links.unlinkQuestion', { name })}
                  consequence={t('links.unlinkConsequence')}
                  onConfirm={() => api(linksApi.unlink, { params: { id } }).then(() => refresh('links'))}
                />
              );
              return (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={phone}
                  trailing={link.active ? unlink : <Badge label={t('links.unlinked')} />}
                />
              );
            })}
          </Column>
        )
      }
    </QueryPart>
  );
}
