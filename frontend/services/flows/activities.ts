import type { ActivityGlance } from '@gyd/domain/glance/glance';
import { HOUR, toMs } from '@gyd/domain/time';
import { deepEqual } from 'fast-equals';
import * as z from 'zod/mini';
import { currentTime } from '../../stores/clock';
import { followedIds, markFollows, useFollows } from '../../stores/follows';
import type { LiveActivities, LiveActivity } from '../../widgets/widgets';
import { services } from '../services';
import { readRecord, writeRecord } from '../storage/records';

const RECORD = 'activities';
/** iOS ends an activity after this long. One that went sooner was dismissed. */
const LONGEST_LIFE = 8 * HOUR;

/** For each running activity: when it started, and when the source was read for the card that the app last gave it. */
const notesSchema = z.record(z.string(), z.object({ startedAt: z.number(), fetchedAt: z.number() }));
type Notes = z.infer<typeof notesSchema>;

const activityIdOf = (flightId: string) =>
  useFollows.getState().follows.find((follow) => follow.flightId === flightId)?.liveActivityId ?? null;

const flightIdOf = ({ id }: LiveActivity) =>
  useFollows.getState().follows.find((follow) => follow.liveActivityId === id)?.flightId;

function setActivityId(flightId: string, id: string | null) {
  markFollows('liveActivityId', (followed) => (followed === flightId ? id : activityIdOf(followed)));
}

async function isUpdatedByServer(activity: LiveActivity) {
  const token = await activity.getToken();
  return useFollows.getState().serverTokens.some((it) => it === token);
}

/** Brings each running activity up to date, and removes those of unfollowed flights. Gives their notes. */
async function updateRunning(running: LiveActivity[], glances: ActivityGlance[], before: Notes): Promise<Notes> {
  const notes: Notes = {};
  for (const activity of running) {
    const flightId = flightIdOf(activity);
    if (!flightId) {
      await activity.remove();
      continue;
    }
    const note = (notes[activity.id] = before[activity.id] ?? { startedAt: currentTime(), fetchedAt: 0 });
    const glance = glances.find((it) => it.flightId === flightId);
    if (!glance) continue;
    const fetchedAt = toMs(glance.fetchedAt);
    // The server may have pushed a newer gate than the one in the app's cache, so only a new read may replace it.
    if (fetchedAt <= note.fetchedAt && (await isUpdatedByServer(activity))) continue;
    await activity.show(glance);
    if (glance.isOver) delete notes[activity.id];
    else notes[activity.id] = { ...note, fetchedAt };
  }
  return notes;
}

/** A follow keeps the id of an activity that the user dismissed, which stops another from starting. */
export async function syncActivities(activities: LiveActivities, glances: ActivityGlance[]): Promise<void> {
  const before = (await readRecord(RECORD, notesSchema)) ?? {};
  const notes = await updateRunning(activities.running(), glances, before);
  const now = currentTime();

  // A flight may have been unfollowed meanwhile.
  for (const glance of glances.filter(({ flightId }) => followedIds().includes(flightId))) {
    const { flightId } = glance;
    const oldId = activityIdOf(flightId);
    if (oldId && notes[oldId]) continue;
    const hasRunOut = oldId !== null && now >= (before[oldId]?.startedAt ?? Infinity) + LONGEST_LIFE;
    // A flight that is known to be over may come back to the stand, or operate after all.
    if (hasRunOut || (glance.isOver && now < glance.staleAt)) setActivityId(flightId, null);
    if (activityIdOf(flightId) || !glance.canStart || !services.device.isInForeground()) continue;
    const id = activities.start(glance);
    if (id) notes[id] = { startedAt: now, fetchedAt: toMs(glance.fetchedAt) };
    setActivityId(flightId, id);
  }
  if (!deepEqual(notes, before)) await writeRecord(RECORD, notes);
}

/** The push token of each running activity that has one, with its flight. */
export async function activityTokens(): Promise<Map<string, string>> {
  const tokens = new Map<string, string>();
  for (const activity of services.widgets?.activities?.running() ?? []) {
    const [token, flightId] = [await activity.getToken(), flightIdOf(activity)];
    if (token && flightId) tokens.set(token, flightId);
  }
  return tokens;
}
