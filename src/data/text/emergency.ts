export const EMERGENCY_SIGNS = [
  {
    title: "Call the emergency number for a headache",
    signs: [
      "that is sudden and extreme",
      "with weakness, trouble speaking, loss of sight, confusion or a seizure",
      "with a fever and a stiff neck",
      "after a head injury",
      "with a painful red eye",
    ],
  },
  {
    title: "Get medical care today",
    signs: [
      "if an attack has lasted over three days",
      "if an aura has lasted over an hour",
      "if you are pregnant or have just given birth",
    ],
  },
  { title: "See your doctor soon", signs: ["if your headaches are new in kind, or keep getting worse"] },
];
