/** A saved route from `HTCY-SC`. */
export function aSavedRoute(codes: string, order = 0) {
  const [fromId, toId] = codes.split('-');
  return {
    id: codes,
    fromId,
    toId,
    label: '',
    order,
    createdAt: '2027-01-13T09:00:00+05:30',
  };
}

export const TEN_ROUTES = [
  'LPI',
  'CDNR',
  'HFZ',
  'HTCY',
  'BRBD',
  'BTNR',
  'FNB',
  'NCHS',
  'BMT',
  'SJVP',
].map((fromId, order) => aSavedRoute(`${fromId}-SC`, order));
