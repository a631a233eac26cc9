import type { BoneEnd, JointReference } from "./deformitySchema";

export interface JointPreset extends JointReference {
  name: "aLDFA" | "mMPTA" | "mMDTA" | "aMPRA" | "aLDRA";
  population: "retriever" | "germanShepherd" | "rottweiler" | "smallBreed" | "dog" | "cat";
}

/** Published means in the frontal plane. The patient's sound limb is the better reference. */
export const FRONTAL_JOINT_PRESETS: Record<BoneEnd, readonly JointPreset[]> = {
  proximal: [
    { name: "mMPTA", population: "dog", side: "medial", angleDeg: 93 },
    { name: "mMPTA", population: "cat", side: "medial", angleDeg: 88 },
    { name: "aMPRA", population: "smallBreed", side: "medial", angleDeg: 80.9 },
  ],
  distal: [
    { name: "aLDFA", population: "retriever", side: "lateral", angleDeg: 97 },
    { name: "aLDFA", population: "germanShepherd", side: "lateral", angleDeg: 94 },
    { name: "aLDFA", population: "rottweiler", side: "lateral", angleDeg: 98 },
    { name: "aLDFA", population: "cat", side: "lateral", angleDeg: 93.8 },
    { name: "mMDTA", population: "dog", side: "medial", angleDeg: 96 },
    { name: "mMDTA", population: "cat", side: "medial", angleDeg: 107.6 },
    { name: "aLDRA", population: "smallBreed", side: "lateral", angleDeg: 85.6 },
  ],
};
