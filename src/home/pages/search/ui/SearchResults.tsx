import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/common/Card';
import { Row, type RowProps } from '@/components/common/Row';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { Tile } from '@/components/common/Tile';
import { DESTINATIONS } from '@/components/layout/destinations';
import { EventStatusPill } from '@/events/components/EventStatusPill';
import { joinDetails } from '@/helpers/text';
import { useFormatter } from '@/i18n/useFormatter';
import type { Schema } from '@/lib/api/types';
import { useAppNavigation } from '@/navigation/routes';
import { QuoteStatusPill } from '@/sales/components/QuoteRow';
import { formatQuoteNumber } from '@/sales/quotes/quoteText';
import { useIndexedAsset } from '@/sync/hooks/useAssetIndex';
import { AssetTile } from '@/warehouse/components/AssetRow';
import { AssetStatusPill } from '@/warehouse/components/AssetStatusPill';

const DETAIL_ROUTES = {
  Assets: 'Asset',
  Clients: 'Client',
  Quotes: 'Quote',
  Events: 'Event',
} as const;

export function SearchResults({ results }: { results: Schema<'SearchResults'> }): ReactElement {
  const { t } = useTranslation('clients');
  const { formatDate, toDate } = useFormatter();
  return (
    <>
      <ResultGroup
        kind="Assets"
        group={results.assets}
        describe={asset => ({
          title: asset.name,
          subtitle: asset.code,
          leading: <AssetMatchTile id={asset.id} />,
          trailing: <AssetStatusPill status={asset.status} />,
        })}
      />
      <ResultGroup
        kind="Clients"
        group={results.clients}
        describe={client => ({
          title: client.name,
          subtitle: joinDetails(t(`kinds.${client.kind}`), client.city),
        })}
      />
      <ResultGroup
        kind="Quotes"
        group={results.quotes}
        describe={quote => ({
          title: quote.name || quote.client_name,
          subtitle: joinDetails(
            formatQuoteNumber(quote.number),
            formatDate(quote.start_date),
            quote.name && quote.client_name
          ),
          trailing: <QuoteStatusPill status={quote.status} />,
        })}
      />
      <ResultGroup
        kind="Events"
        group={results.events}
        describe={event => ({
          title: event.name,
          subtitle: joinDetails(formatDate(toDate(event.start_at)), event.client_name),
          trailing: <EventStatusPill event={event} />,
        })}
      />
    </>
  );
}

/** A match has no photo, so it comes from the device's index. */
function AssetMatchTile({ id }: { id: string }): ReactElement {
  return <AssetTile asset={useIndexedAsset(id) ?? { photo_url: null, is_case: false }} />;
}

interface ResultGroupProps<Item> {
  kind: keyof typeof DETAIL_ROUTES;
  group: { items: Item[]; has_more: boolean };
  describe: (item: Item) => Pick<RowProps, 'title' | 'subtitle' | 'leading' | 'trailing'>;
}

function ResultGroup<Item extends { id: string }>({
  kind,
  group,
  describe,
}: ResultGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  if (group.items.length === 0) {
    return null;
  }
  return (
    <Section title={t(`common:destinations.${kind}`)}>
      <RowGroup>
        {group.items.map(item => (
          <Row
            key={item.id}
            leading={<Tile icon={DESTINATIONS[kind].icon} />}
            {...describe(item)}
            onPress={() => navigation.navigate(DETAIL_ROUTES[kind], { id: item.id })}
          />
        ))}
      </RowGroup>
      {group.has_more && (
        <Text variant="detail" color="muted" className="px-1">
          {t('search.hasMore')}
        </Text>
      )}
    </Section>
  );
}
