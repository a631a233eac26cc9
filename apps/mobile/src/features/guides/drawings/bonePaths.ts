export type BoneName = "proximalTibia" | "wholeTibia" | "longBone";

/** On a 64-unit grid. The tibia is seen mediolaterally, with cranial on the left. */
export const BONE_PATHS: Record<BoneName, { outline: string; neighbours: string }> = {
  proximalTibia: {
    outline:
      "M22 66C21 54 16 46 13.5 38C12 33 10.5 27 12 24C14 19 20 14.5 26 14C29 14 31 16 33 16C34.5 14 37 14 38.5 17.5C41 21 45 22 48 25C51 28 49 32 45 34C39 38 35.5 48 35 66Z",
    // The femoral condyle, the patellar tendon and the fibula.
    neighbours:
      "M28 -1C29 6 35 10 41 13.5C48 18 57 15 57 6C57 3 60 1 65 1M11.5 23C11 14 14 6 18 -1M49 33C52 35 51 39 48 42C44 48 42 56 41 66",
  },
  wholeTibia: {
    outline:
      "M24 9C25 6.5 28 5 31 5.5L34 6L39.5 9.5C41 11 39.5 13 37.5 14C34 18 33 30 33 40C33 44 35 46 35.5 50C33 47.5 29 47.5 26.5 50C27 46 28.5 44 28.5 40C28.5 28 27.5 21 25 15C24 12.5 23.5 10.5 24 9Z",
    // The talus, the calcaneus and the foot.
    neighbours:
      "M26.5 53.5A4.5 4.5 0 1 0 35.5 53.5A4.5 4.5 0 1 0 26.5 53.5M36 54L46 52C48.5 52 49 57 46.5 58L32 61H8M26.5 55.5H8",
  },
  longBone: {
    outline:
      "M23 7C23 5 27 5.5 32 6C37 5.5 41 5 41 7C41 12 36 14 36 22V42C36 49 41 51 41 56C41 60 35 59.5 32 57.5C29 59.5 23 60 23 56C23 51 28 49 28 42V22C28 14 23 12 23 7Z",
    // The bones across each joint.
    neighbours: "M22 -1C23 3 29 3 32 1.5C35 3 41 3 42 -1M22 65C23 61 28 62 32 62C36 62 41 61 42 65",
  },
};
