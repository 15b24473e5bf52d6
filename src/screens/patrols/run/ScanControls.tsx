import type { ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Row } from '@/components/Row';
import { useDevice } from '@/device';
import { useSensorAvailability } from '@/hooks/useSensorAvailability';
import { t } from '@/i18n';

import { useTagScanner } from './useTagScanner';

interface ScanControlsProps {
  /** Shares its row with the scan button. */
  finishButton: ReactElement;
}

/** Unmounting it stops the reader. */
export function ScanControls({ finishButton }: ScanControlsProps): ReactElement {
  const { nfcReader } = useDevice();
  const availability = useSensorAvailability(nfcReader);
  const { mode, failure, start, stop } = useTagScanner();
  const isAvailable = availability === 'available';
  const problem = isAvailable ? failure : availability;
  const hasSettings = problem === 'denied' || problem === 'disabled';
  const settingsAction = {
    label: t('common.settings'),
    onPress: () => void nfcReader.openSettings(),
  };
  return (
    <>
      {problem && (
        <Banner
          tone="warning"
          message={t(`patrols.run.nfcFailures.${problem}`)}
          action={hasSettings ? settingsAction : undefined}
        />
      )}
      {mode === 'single' && (
        <Banner
          tone="accent"
          icon="radio-outline"
          message={t('patrols.run.scanning')}
          action={{ label: t('common.cancel'), onPress: stop }}
        />
      )}
      {isAvailable && mode !== 'single' && (
        <SwitchRow
          label={t('patrols.run.continuous')}
          hint={t(mode === 'continuous' ? 'patrols.run.continuousOn' : 'patrols.run.continuousOff')}
          value={mode === 'continuous'}
          onChange={(isOn) => (isOn ? start('continuous') : stop())}
        />
      )}
      <Row>
        {finishButton}
        {mode !== 'continuous' && (
          <Button
            icon="radio-outline"
            label={t('patrols.run.scan')}
            isBusy={mode === 'single'}
            isDisabled={!isAvailable}
            onPress={() => start('single')}
          />
        )}
      </Row>
    </>
  );
}
