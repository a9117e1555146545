summary: Audits check that controls meet a standard, and penetration tests check whether they stop an attacker. Most questions turn on who does the checking and how much they know.
sections:
  - heading: Checking from inside
    body:
      - In a self-assessment, the people who run controls rate their own work. An internal compliance audit is more objective, because the auditors are employees who run none of what they test. They report to the audit committee, a group of independent directors that makes sure findings get fixed.
      - Auditors look for records of what really happened, because a written policy proves only what was intended. Management answers each finding with a corrective action plan.
  - heading: Checking from outside
    body:
      - Regulatory audits and examinations are imposed by an authority. An external assessment is advice that you choose to buy.
      - An independent third-party audit often ends in an attestation, a signed opinion that customers can rely on. A common one is the System and Organization Controls (SOC) 2 report, in which Type 1 covers the design of security controls on one date and Type 2 covers their operation over months.
      - The less the reviewer has at stake in the result, the more it is worth to outsiders.
  - heading: Testing by attack
    body:
      - Unlike a vulnerability scan, a penetration test exploits what it finds. A physical test does the same to doors, badges and guards. Every test needs written authorization and an agreed scope, and a clean result speaks only for what the testers reached.
      - The work starts with reconnaissance. Passive reconnaissance uses public sources and sends the target nothing, while active reconnaissance, such as a port scan, touches the target and can be detected.
contrasts:
  - heading: Which team?
    terms:
      - term: Offensive (red)
        cue: Imitates a real adversary.
      - term: Defensive (blue)
        cue: Detects and contains the attack.
      - term: Integrated (purple)
        cue: Both sides work together and tune detections as they go.
      - term: White team
        cue: Sets the rules and referees.
  - heading: How much are testers told?
    terms:
      - term: Known environment
        cue: Everything, including code and diagrams. The most thorough.
      - term: Partially known environment
        cue: A little, such as one user account. Resembles an insider.
      - term: Unknown environment
        cue: Nothing. The closest to an outside attacker's view.
sources:
  - NIST SP 800-115, section 5.2
  - NIST SP 800-53 Rev. 5, CA-8
