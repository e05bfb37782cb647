import type { Point } from "@/common/api";

/** A task or point of interest, which users call a stop; cities and borders are only passed. */
export function isOperatorPoint(point: Pick<Point, "type">): boolean {
  return point.type === "task" || point.type === "poi";
}

export function isOpenTask(point: Pick<Point, "type" | "state">): boolean {
  return point.type === "task" && point.state !== "done";
}
