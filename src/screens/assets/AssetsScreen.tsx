import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAssets } from '@/hooks/useAssets';
import { useSearch } from '@/hooks/useSearch';
import { t } from '@/i18n';

import { ASSET_ICON } from './AssetRow';
import { ManagedAssetRow } from './ManagedAssetRow';
import { UnsentAssets } from './UnsentAssets';

type AssetList = 'held' | 'returned';

const LISTS: AssetList[] = ['held', 'returned'];

export function AssetsScreen(): ReactElement {
  const navigation = useNavigation();
  const search = useSearch();
  const [list, setList] = useState<AssetList>('held');
  const query = useAssets({ search: search.term, isReturned: list === 'returned' });
  const assignAsset = (): void => navigation.navigate('AssetForm');
  const emptyState = search.term ? (
    <EmptyState
      icon="search-outline"
      title={t('assets.noMatchTitle')}
      message={t('assets.noMatchMessage')}
    />
  ) : (
    <EmptyState
      {...ASSET_ICON}
      title={t(`assets.lists.${list}.emptyTitle`)}
      message={t(`assets.lists.${list}.emptyMessage`)}
      action={
        list === 'held'
          ? { label: t('assets.assignFirst'), icon: 'add', onPress: assignAsset }
          : undefined
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('assets.title')}
          subtitle={t('assets.subtitle')}
          trailing={
            <IconButton
              variant="primary"
              icon="add"
              label={t('assets.assign')}
              onPress={assignAsset}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(asset) => <ManagedAssetRow showsHolder asset={asset} />}
        header={
          <>
            <SearchField
              placeholder={t('assets.search')}
              value={search.text}
              onChangeText={search.setText}
            />
            <SegmentedControl<AssetList>
              label={t('assets.status')}
              options={LISTS.map((value) => ({ value, label: t(`assets.lists.${value}.label`) }))}
              value={list}
              onChange={setList}
            />
            <UnsentAssets />
          </>
        }
        empty={emptyState}
      />
    </Screen>
  );
}
