// Finds jobs and lanes by their `data-job` and `data-lane`, so that none needs handlers of its own.
import {
  useEffect,
  useEffectEvent,
  useRef,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
} from 'react';
import { canMove } from '../changes';
import { minuteAt, scales, type Band, type Lane } from './bands';
import type { Drag, DragAreaProps } from './drag';

export const MOVING_HINT =
  'Click an empty time to book it. Drag a job to move or reassign it, or press Shift and an arrow key on it.';

/** In pixels: a shorter drag is a click, and one this near an edge scrolls. */
const SLACK = 5;
const EDGE = 36;
const SCROLL_STEP = 12;

const KEYS: Record<string, { steps?: number; lanes?: number; bands?: number }> = {
  ArrowUp: { steps: -1 },
  ArrowDown: { steps: 1 },
  ArrowLeft: { lanes: -1 },
  ArrowRight: { lanes: 1 },
  PageUp: { bands: -1 },
  PageDown: { bands: 1 },
};

interface Point {
  clientX: number;
  clientY: number;
}

function laneOf(bands: Band[], element: Element | null | undefined): Lane | undefined {
  const key = element?.closest('[data-lane]')?.getAttribute('data-lane');
  return bands.flatMap(({ lanes }) => lanes).find((lane) => lane.key === key);
}

function spotAt(
  bands: Band[],
  { clientX, clientY }: Point,
): { lane: Lane; minute: number } | undefined {
  const element = document.elementFromPoint(clientX, clientY)?.closest('[data-lane]');
  const lane = laneOf(bands, element);
  if (!element || !lane) return undefined;
  return { lane, minute: minuteAt(lane.ruler, clientY - element.getBoundingClientRect().top) };
}

function pickUp(bands: Band[], target: EventTarget): Drag | undefined {
  const block = (target as Element).closest('[data-job]');
  const from = laneOf(bands, block);
  const job = from?.placed.find((one) => one.job.id === block?.getAttribute('data-job'))?.job;
  return from && job && canMove(job) ? { job, from, to: from, minutes: 0 } : undefined;
}

function nudge(bands: Band[], drag: Drag, by: (typeof KEYS)[string]): Drag {
  const isTarget = ({ key }: Lane): boolean => key === drag.to.key;
  const row = bands.findIndex(({ lanes }) => lanes.some(isTarget));
  const column = bands[row]?.lanes.findIndex(isTarget) ?? 0;
  const to = bands[row + (by.bands ?? 0)]?.lanes[column + (by.lanes ?? 0)] ?? drag.to;
  return { ...drag, to, minutes: drag.minutes + (by.steps ?? 0) * scales.desk.step };
}

function scrollNearEdges(scroller: Element, { clientX, clientY }: Point): void {
  const { left, right, top, bottom } = scroller.getBoundingClientRect();
  const push = (at: number, low: number, high: number): number =>
    (Number(at > high - EDGE) - Number(at < low + EDGE)) * SCROLL_STEP;
  scroller.scrollBy(push(clientX, left, right), push(clientY, top, bottom));
}

export function DragArea({
  bands,
  drag,
  onDrag,
  onDrop,
  disabled,
  children,
}: DragAreaProps): ReactNode {
  const area = useRef<HTMLDivElement>(null);
  const grip = useRef<{ picked: Drag; minute: number; first: Point; last: Point }>(undefined);
  const isDragging = !!drag;

  function letGo(): void {
    grip.current = undefined;
    onDrag(undefined);
  }

  async function drop(dropped: Drag): Promise<void> {
    grip.current = undefined;
    await onDrop(dropped);
    // In another lane the job is a new element.
    requestAnimationFrame(() => {
      area.current
        ?.querySelector<HTMLElement>(`[data-job="${dropped.job.id}"]`)
        ?.focus({ preventScroll: true });
    });
  }

  function followPointer(): void {
    const spot = grip.current && spotAt(bands, grip.current.last);
    if (!grip.current || !spot) return;
    const { step } = spot.lane.ruler;
    const minutes = Math.round((spot.minute - grip.current.minute) / step) * step;
    if (drag?.to === spot.lane && drag.minutes === minutes) return;
    onDrag({ ...grip.current.picked, to: spot.lane, minutes });
  }

  const scrollAlong = useEffectEvent(() => {
    const scroller = area.current?.querySelector('[data-scroller]');
    if (scroller && grip.current) scrollNearEdges(scroller, grip.current.last);
    followPointer();
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => scrollAlong(), 16);
    return () => clearInterval(timer);
  }, [isDragging]);

  useEffect(() => {
    if (!drag || grip.current) return;
    area.current
      ?.querySelector('[data-ghost]')
      ?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  }, [drag]);

  function onPointerDown(event: PointerEvent): void {
    if (disabled || event.pointerType === 'touch' || event.button !== 0) return;
    const [picked, spot] = [pickUp(bands, event.target), spotAt(bands, event)];
    onDrag(undefined);
    grip.current = picked && spot && { picked, minute: spot.minute, first: event, last: event };
  }

  function onPointerMove(event: PointerEvent): void {
    if (!grip.current) return;
    if (event.buttons === 0) return letGo();
    grip.current.last = event;
    const { clientX, clientY } = grip.current.first;
    if (!drag && Math.hypot(event.clientX - clientX, event.clientY - clientY) < SLACK) return;
    // The capture also keeps the release from being a click on the job.
    event.currentTarget.setPointerCapture(event.pointerId);
    followPointer();
  }

  function onPointerUp(): void {
    if (drag && grip.current) void drop(drag);
    else letGo();
  }

  function onKeyDown(event: KeyboardEvent): void {
    const by = KEYS[event.key];
    const held = drag ?? (event.shiftKey && !disabled ? pickUp(bands, event.target) : undefined);
    if (by && held) onDrag(nudge(bands, held, by));
    else if (drag && event.key === 'Escape') letGo();
    else if (drag && event.key === 'Enter') void drop(drag);
    else return;
    event.preventDefault();
    event.stopPropagation();
  }

  return (
    <div
      ref={area}
      onPointerDown={onPointerDown}
      onPointerMove={onPointerMove}
      onPointerUp={onPointerUp}
      onPointerCancel={letGo}
      onKeyDownCapture={onKeyDown}
      onBlur={() => grip.current ?? letGo()}
      style={{ ...FILL, cursor: drag && 'grabbing' }}
    >
      {children}
    </div>
  );
}

const FILL = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  userSelect: 'none',
} as const;
