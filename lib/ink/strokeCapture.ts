import { MIN_STROKE_LENGTH } from '../../constants/grid';
import type { Point } from '../../types/geometry';
import type { InkSample, InkStroke } from '../../types/ink';

// Every function here runs on the UI thread. The worklet transform turns declarations into
// constants, so a function must be defined above its callers.

/** A stroke that reaches this sample count loses every second sample. */
export const MAX_SAMPLE_COUNT = 2000;

interface Contact {
  id: number;
  /**
   * A `candidate` becomes `active` by being the first to move. The other contacts then become
   * `resting`, and a resting contact never writes.
   */
  role: 'candidate' | 'active' | 'resting';
  /** The position from which movement is measured. */
  anchor: Point;
  samples: InkStroke;
}

/** The pointers that are down, in order of touch-down. */
export type Contacts = readonly Contact[];

export interface PointerInput {
  type: 'down' | 'move' | 'up';
  id: number;
  sample: InkSample;
}

export interface CaptureResult {
  contacts: Contacts;
  isStrokeStarted?: boolean;
  /** A second touch discarded the stroke in progress. */
  isStrokeCancelled?: boolean;
  finishedStroke?: InkStroke;
}

function appendSample(samples: InkStroke, sample: InkSample): InkStroke {
  'worklet';
  if (samples.length < MAX_SAMPLE_COUNT) return samples.concat(sample);
  // The last sample stays, because the interval after it can be the dwell.
  return samples
    .filter((_, index) => index % 2 === 0 || index === samples.length - 1)
    .concat(sample);
}

/** Uses displacement, since a trembling palm accumulates path length without moving. */
function hasMoved(anchor: Point, position: Point): boolean {
  'worklet';
  return Math.hypot(position.x - anchor.x, position.y - anchor.y) >= MIN_STROKE_LENGTH;
}

function markResting({ id, samples }: Contact): Contact {
  'worklet';
  const lastSample = samples[samples.length - 1];
  return { id, role: 'resting', anchor: lastSample, samples: [lastSample] };
}

function hasActiveContact(contacts: Contacts): boolean {
  'worklet';
  return contacts.some(({ role }) => role === 'active');
}

function addContact(contacts: Contacts, { id, sample }: PointerInput): CaptureResult {
  'worklet';
  const added = contacts.concat({ id, role: 'candidate', anchor: sample, samples: [sample] });
  return hasActiveContact(contacts)
    ? { contacts: added.map(markResting), isStrokeCancelled: true }
    : { contacts: added };
}

function moveContact(contacts: Contacts, { id, sample }: PointerInput): CaptureResult {
  'worklet';
  const updated = contacts.map((contact) =>
    contact.id === id ? { ...contact, samples: appendSample(contact.samples, sample) } : contact,
  );
  const moved = updated.find((contact) => contact.id === id);
  if (!moved || moved.role === 'active' || !hasMoved(moved.anchor, sample)) {
    return { contacts: updated };
  }
  if (moved.role === 'candidate') {
    const active: Contact = { ...moved, role: 'active' };
    return {
      contacts: updated.map((contact) => (contact === moved ? active : markResting(contact))),
      isStrokeStarted: true,
    };
  }
  return hasActiveContact(updated)
    ? { contacts: updated.map(markResting), isStrokeCancelled: true }
    : { contacts: updated };
}

/** The lift-off sample is recorded like a move: the interval before it shows a stop. */
function removeContact(contacts: Contacts, input: PointerInput): CaptureResult {
  'worklet';
  const result = moveContact(contacts, input);
  const lifted = result.contacts.find(({ id }) => id === input.id);
  return {
    ...result,
    contacts: result.contacts.filter((contact) => contact !== lifted),
    finishedStroke: lifted?.role === 'active' ? lifted.samples : undefined,
  };
}

/** Returns the contacts after one pointer event, and the event's effect on the stroke. */
export function applyPointerInput(contacts: Contacts, input: PointerInput): CaptureResult {
  'worklet';
  if (input.type === 'down') return addContact(contacts, input);
  return input.type === 'move' ? moveContact(contacts, input) : removeContact(contacts, input);
}

/** Returns the samples to draw. Ink appears from touch-down, before the contact is active. */
export function getLiveSamples(contacts: Contacts): InkStroke | undefined {
  'worklet';
  return contacts.filter(({ role }) => role !== 'resting').pop()?.samples;
}
