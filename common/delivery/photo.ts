export function getThumbnailUrl(photoUrl: string): string {
  return `${photoUrl}/thumbnail`;
}
