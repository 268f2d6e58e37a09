import {
  type CurvePoint,
  type DayPlan,
  type DaySoFar,
  previewDay,
  reserveCurve,
  type ReserveDay,
  restOfDayEnd,
} from '@recovery/core';
import { useMemo } from 'react';
import { useMember } from '@/features/scores/use-member';
import { useDigestsBefore, usePacksForDay } from '@/features/scores/use-scores';
import type { ReserveView } from '../use-reserve-view';

/** The day as it will be scored at some later time, and its curve from now until then. */
export interface Projection {
  day: ReserveDay;
  curve: CurvePoint[];
}

export interface Outlook extends Projection {
  soFar: DaySoFar;
  until: number;
  isBedtime: boolean;
}

export function project(soFar: DaySoFar, until: number, plan?: DayPlan): Projection | null {
  const day = previewDay(soFar, until, plan);
  if (!day) return null;
  const ahead = reserveCurve(day, until).filter(({ time }) => time > soFar.now);
  return { day, curve: [{ time: soFar.now, level: soFar.score.reserve ?? day.reserve }, ...ahead] };
}

/** The rest of a day that is under way; null for one that is over. */
export function useOutlook({ score, calendar, until: now, isOver }: ReserveView) {
  const member = useMember();
  const packs = usePacksForDay(score.date, calendar, !isOver);
  const digests = useDigestsBefore(score.date, !isOver);

  const data = useMemo((): Outlook | null | undefined => {
    if (isOver) return null;
    if (!packs.data || !digests.data) return undefined;
    const soFar = { score, packs: packs.data, earlier: digests.data, member, now };
    const end = restOfDayEnd(soFar, calendar);
    const projection = project(soFar, end.until);
    return projection && { ...projection, ...end, soFar };
  }, [isOver, packs.data, digests.data, score, member, now, calendar]);

  return {
    data,
    isError: packs.isError || digests.isError,
    refetch: () => Promise.all([packs.refetch(), digests.refetch()]),
  };
}
