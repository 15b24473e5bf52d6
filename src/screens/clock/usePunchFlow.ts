import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';

import { showToast } from '@/components/showToast';
import { DeviceError, useDevice, type DeviceAdapters } from '@/device';
import { useOutbox } from '@/hooks/useOutbox';
import { t } from '@/i18n';
import { describeError } from '@/services/errors';
import type {
  PointCheck,
  PunchKind,
  ShiftDetail,
  VerificationMethod,
} from '@/services/generated/api';
import { createPunch } from '@/services/operations/punches';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { formatAbsoluteDateTime, getNow, toCompanyInstant } from '@/utils/dates';
import { isBeaconOfPoint, validateProof, type Proof } from '@/validators/punchProof';

export interface PunchFailure {
  method: VerificationMethod;
  error: unknown;
}

type PunchStep =
  | { name: 'choosing'; failure?: PunchFailure }
  | { name: 'reading' | 'sending'; method: VerificationMethod }
  | { name: 'scanning'; onScan(qrCode: string): void }
  | { name: 'done'; method: VerificationMethod; at: string; isSent: boolean };

interface PunchFlow {
  step: PunchStep;
  startMethod(method: VerificationMethod): Promise<void>;
  cancelMethod(): void;
}

interface ReadOptions {
  device: DeviceAdapters;
  point: PointCheck;
  signal: AbortSignal;
  scanQrCode(): Promise<string>;
}

async function readProof(
  method: VerificationMethod,
  { device, point, signal, scanQrCode }: ReadOptions,
): Promise<Proof> {
  switch (method) {
    case 'gps': {
      const { timestampMs, ...fix } = await device.location.getCurrentFix();
      return { method, ...fix, fixedAt: toCompanyInstant(timestampMs) };
    }
    case 'qr':
      await device.qrScanner.requestAccess();
      return { method, qrCode: (await scanQrCode()).trim() };
    case 'nfc':
      return { method, nfcTagId: await device.nfcReader.readTag(signal) };
    case 'bluetooth': {
      const isExpected = (uuid: string): Promise<boolean> => isBeaconOfPoint(uuid, point);
      return { method, beaconUuid: await device.beaconScanner.findBeacon(isExpected, signal) };
    }
  }
}

/** The sheet can be closed while a punch is being sent, and a refused punch leaves no entry. */
function showRefusalToast(kind: PunchKind, error: unknown): void {
  const values = { title: t(`clock.titles.${kind}`), reason: describeError(error) };
  showToast({ tone: 'danger', message: t('outbox.failedToast', values) });
}

/** Reads a proof, checks it on the phone and submits the punch. Unmounting stops the reading. */
export function usePunchFlow(shift: ShiftDetail, kind: PunchKind): PunchFlow {
  const device = useDevice();
  const outbox = useOutbox();
  const [step, setStep] = useState<PunchStep>({ name: 'choosing' });
  const attempt = useRef<AbortController>(null);

  useEffect(() => () => attempt.current?.abort(), []);

  async function submitPunch(proof: Proof): Promise<PunchStep> {
    const capturedAt = getNow();
    await validateProof(proof, shift.point, capturedAt);
    setStep({ name: 'sending', method: proof.method });
    const id = randomUUID();
    const outcome = await outbox.submitEntry(
      createPunch,
      { id, shiftId: shift.id, kind, proof, capturedAt },
      {
        title: t(`clock.titles.${kind}`),
        detail: `${shift.pointName} · ${formatAbsoluteDateTime(capturedAt)}`,
      },
    );
    const storedPunch = outcome.isSent
      ? outcome.result.punches.find((punch) => punch.id === id)
      : undefined;
    return {
      name: 'done',
      method: proof.method,
      at: storedPunch?.at ?? capturedAt,
      isSent: outcome.isSent,
    };
  }

  async function startMethod(method: VerificationMethod): Promise<void> {
    attempt.current?.abort();
    attempt.current = new AbortController();
    const { signal } = attempt.current;
    const scanQrCode = (): Promise<string> =>
      new Promise((onScan) => {
        if (!signal.aborted) setStep({ name: 'scanning', onScan });
      });

    setStep({ name: 'reading', method });
    try {
      const proof = await readProof(method, { device, point: shift.point, signal, scanQrCode });
      if (signal.aborted) return;
      setStep(await submitPunch(proof));
      usePreferencesStore.setState({ lastPunchMethod: method });
      device.haptics.playFeedback('success');
    } catch (error) {
      if (signal.aborted) {
        if (!(error instanceof DeviceError)) showRefusalToast(kind, error);
        return;
      }
      const isCancelled = error instanceof DeviceError && error.reason === 'cancelled';
      setStep({ name: 'choosing', failure: isCancelled ? undefined : { method, error } });
      if (!isCancelled) device.haptics.playFeedback('error');
    }
  }

  function cancelMethod(): void {
    attempt.current?.abort();
    setStep({ name: 'choosing' });
  }

  return { step, startMethod, cancelMethod };
}
