import type { CalendarDate } from '../../domain/calendarDate';
import type { RecordType } from '../../domain/recordData';
import { isLiveRecord, type RecordVersion } from '../../domain/records';
import { selectCouple } from '../../store/selectors';
import type { BackupContext } from './BackupContext';
import { cancelsInvitation, involvesOtherPartner, type Exporter } from './exporterIdentity';
import { listChangedRecords, listImportableMedia } from './importChanges';
import type { ExportFile } from './openExportFile';

export const COUNTED_RECORD_TYPES = [
  'moment',
  'plan',
  'flower',
  'nudge',
  'ephemeral',
] as const satisfies RecordType[];

export type CountedRecordType = (typeof COUNTED_RECORD_TYPES)[number];
export type RecordCounts = Record<CountedRecordType, number>;

export interface ImportPreview {
  hasChanges: boolean;
  /** The items that would be added, restored or updated. */
  counts: RecordCounts;
  exportedStartDate: CalendarDate | null;
  /** Differs from `exportedStartDate` when this device's start date is the newer edit. */
  resultingStartDate: CalendarDate | null;
  involvesOtherPartner: boolean;
  cancelsInvitation: boolean;
}

export function countRecords(records: readonly RecordVersion[]): RecordCounts {
  const countType = (type: RecordType) => records.filter((record) => record.type === type).length;
  return {
    moment: countType('moment'),
    plan: countType('plan'),
    flower: countType('flower'),
    nudge: countType('nudge'),
    ephemeral: countType('ephemeral'),
  };
}

function findStartDate(records: readonly RecordVersion[]): CalendarDate | null {
  return records.find((record) => isLiveRecord(record, 'couple'))?.data.startDate ?? null;
}

export function previewImport(
  context: BackupContext,
  file: ExportFile,
  exporter: Exporter,
): ImportPreview {
  const changedRecords = listChangedRecords(context, file, exporter);
  const media = listImportableMedia(file, exporter);
  const changedIds = new Set([
    ...changedRecords.map(({ id }) => id),
    ...media.map(({ recordId }) => recordId),
  ]);
  return {
    hasChanges: changedIds.size > 0,
    counts: countRecords(file.data.records.filter(({ id }) => changedIds.has(id))),
    exportedStartDate: findStartDate(file.data.records),
    resultingStartDate:
      findStartDate(changedRecords) ?? selectCouple(context.store)?.startDate ?? null,
    involvesOtherPartner: involvesOtherPartner(context.store, file.data, exporter),
    cancelsInvitation: cancelsInvitation(context.store, file.data, exporter),
  };
}
