export const EMERGENCY_SIGNS = [
  {
    title: "Call the emergency number for a headache",
    signs: [
      "that is sudden and extreme",
      "with weakness, numbness or trouble speaking",
      "with loss of sight or double vision",
      "with confusion, drowsiness or a seizure",
      "with a fever and a stiff neck or a rash",
      "after a head injury",
      "with a painful red eye",
      "that is severe or changes your sight, while you are pregnant or have just given birth",
    ],
  },
  {
    title: "Get medical care today",
    signs: [
      "if an attack has lasted over three days",
      "if an aura has lasted over an hour",
      "for any other attack while you are pregnant or have just given birth",
    ],
  },
  {
    title: "See your doctor soon",
    signs: [
      "if your headaches are new in kind, or keep getting worse",
      "if they began late in life",
      "if you have a new headache, and have had cancer or have a weak immune system",
    ],
  },
];
