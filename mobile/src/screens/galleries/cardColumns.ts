const NARROWEST_CARD = 280;

export const cardColumns = (room: number): number => Math.max(1, Math.floor(room / NARROWEST_CARD));
