const MIN_DRAG_DISTANCE = 6;

/** Returns the nearest scroll view on the axis, unless a field or a gesture handler is nearer. */
function findScrollView(target: Element | null, isHorizontal: boolean): HTMLElement | null {
  if (!target || target.matches('input, textarea')) {
    return null;
  }
  const { overflowX, overflowY, touchAction } = getComputedStyle(target);
  if (target instanceof HTMLElement && (isHorizontal ? overflowX : overflowY) === 'auto') {
    return target;
  }
  return touchAction === 'none' ? null : findScrollView(target.parentElement, isHorizontal);
}

function trackDrag(start: MouseEvent): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let scrollView: HTMLElement | null | undefined;
  let previous = start;

  function scrollWithMouse(event: MouseEvent): void {
    const distanceX = Math.abs(event.x - start.x);
    const distanceY = Math.abs(event.y - start.y);
    if (scrollView === undefined && Math.max(distanceX, distanceY) >= MIN_DRAG_DISTANCE) {
      scrollView = findScrollView(start.target as Element, distanceX > distanceY);
    }
    if (scrollView) {
      const isHorizontal = getComputedStyle(scrollView).overflowX === 'auto';
      scrollView.style.setProperty('scroll-snap-type', 'none');
      scrollView.scrollBy(
        isHorizontal ? { left: previous.x - event.x } : { top: previous.y - event.y },
      );
      previous = event;
    }
  }

  function endDrag(): void {
    scrollView?.style.removeProperty('scroll-snap-type');
    // The click that follows `mouseup` must still be intercepted.
    setTimeout(() => controller.abort());
  }

  addEventListener('mousemove', scrollWithMouse, options);
  addEventListener('mouseup', endDrag, options);
  addEventListener('click', event => scrollView && event.stopPropagation(), options);
}

/** Lets a mouse scroll by dragging, as a finger does. A wheel cannot scroll a horizontal list. */
export function enableMouseScrolling(): void {
  addEventListener('mousedown', event => event.button === 0 && trackDrag(event), { capture: true });
}
