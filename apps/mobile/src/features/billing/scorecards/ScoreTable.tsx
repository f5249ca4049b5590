import type { Scorecard } from '@taxi/domain/api/scorecards';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchedList } from '@/parts/SearchedList';
import { Column, makeStyles, Row, Select, Text, Touchable, useLayout } from '@/ui';
import { FactGrid } from '../FactGrid';
import type { ScoreColumn } from './use-scores';

/** Every provider, sorted by any figure. A row opens that provider's own card. */
export function ScoreTable({ cards, columns }: { cards: Scorecard[]; columns: ScoreColumn[] }) {
  const { t } = useTranslation('billing');
  const styles = useStyles();
  const { isDesk, isWide } = useLayout();
  const [order, setOrder] = useState({ index: 0, isRising: false });
  const sortBy = (index: number) => setOrder({ index, isRising: index === order.index && !order.isRising });
  function rankOf(card: Scorecard) {
    const figure = columns[order.index]?.figureOf(card) ?? null;
    return figure === null ? Number.MAX_VALUE : figure * (order.isRising ? 1 : -1);
  }
  const factsOf = (card: Scorecard) => columns.map(({ title, textOf }) => [title, textOf(card)] as const);

  const headings = isDesk ? (
    <Row gap="xs" align="stretch" style={styles.headings}>
      <Column style={styles.name} />
      {columns.map(({ title }, index) => (
        <Touchable
          key={title}
          aria-label={`${t('scorecards.sortBy')}: ${title}`}
          onPress={() => sortBy(index)}
          style={[styles.figure, styles.heading]}
        >
          <Text variant="smallStrong" color={index === order.index ? 'text' : 'textMuted'} align="right">
            {index === order.index && (order.isRising ? '↑ ' : '↓ ')}
            {title}
          </Text>
        </Touchable>
      ))}
    </Row>
  ) : (
    <Select
      label={t('scorecards.sortBy')}
      options={columns.map(({ title }, value) => ({ value, label: title }))}
      value={order.index}
      onChange={sortBy}
    />
  );

  const row = (card: Scorecard) => (
    <Touchable
      key={card.providerOrgId}
      aria-label={[card.name, ...factsOf(card).map((fact) => fact.join(': '))].join('. ')}
      onPress={() => router.setParams({ with: card.providerOrgId })}
      style={[styles.row, isDesk && styles.deskRow]}
    >
      <Text variant="bodyStrong" numberOfLines={2} style={isDesk && styles.name}>
        {card.name}
      </Text>
      {isDesk ? (
        factsOf(card).map(([title, text]) => (
          <Text key={title} align="right" style={styles.figure}>
            {text}
          </Text>
        ))
      ) : (
        <FactGrid columns={isWide ? 3 : 2} facts={factsOf(card)} />
      )}
    </Touchable>
  );

  return (
    <SearchedList
      items={[...cards].sort((a, b) => rankOf(a) - rankOf(b))}
      searchLabel={t('findByName')}
      searchText={({ name }) => name}
    >
      {(shown) => (
        <>
          {headings}
          {shown.map(row)}
        </>
      )}
    </SearchedList>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  headings: { paddingHorizontal: space.sm, backgroundColor: colors.sunken },
  heading: { justifyContent: 'flex-end', paddingVertical: space.sm },
  row: { gap: space.sm, paddingVertical: space.md, borderBottomWidth: 1, borderColor: colors.rule },
  deskRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingHorizontal: space.sm },
  name: { flex: 1 },
  figure: { width: 80 },
}));
