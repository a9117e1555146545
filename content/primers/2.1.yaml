summary: Who attacks, what they have to work with and what they want. Questions describe an incident and expect you to name the actor or the motive from its clues.
sections:
  - heading: Six kinds of actor
    body:
      - Four usually come from outside. Nation-states have the most money and patience, and run most advanced persistent threats (APTs), which hide in a network for months. Organized crime works like a business and goes wherever the profit is. Hacktivists attack for a cause and want to be seen. Unskilled attackers run tools that others wrote against whatever is vulnerable.
      - Two come from within. An insider threat misuses access that was granted, on purpose or through carelessness. Shadow IT is technology that staff adopt without approval, which nobody secures because nobody knows about it.
  - heading: Three attributes
    body:
      - Ask three questions about any actor. Is it internal or external, that is, does it start with authorized access? What resources and funding does it have to buy exploits, servers and time? How sophisticated is it, from running other people's tools to discovering new flaws?
      - The answers are independent. An insider with no budget and little skill can still do great harm, because firewalls are built to stop outsiders.
  - heading: Reading the motive
    body:
      - Look at what the attacker did with the access. Copying data out is exfiltration, and doing so quietly for a long-term advantage is espionage. Threatening to publish it is blackmail. Turning the access into money is financial gain.
      - Taking a chosen system offline is service disruption, while random damage for amusement is chaos. A public message points to political or philosophical beliefs, a personal grievance to revenge, and timing that matches military action to war.
      - An ethical hacker looks for flaws in order to get them fixed, and needs the owner's permission.
contrasts:
  - heading: Which outside actor?
    terms:
      - term: Nation-state
        cue: Exploits for unknown flaws, years of stealth and no attempt to profit.
      - term: Organized crime
        cue: Specialized roles and a way to turn the attack into money.
      - term: Hacktivist
        cue: Defacement, floods or leaks, with a public statement.
      - term: Unskilled attacker
        cue: Free tools on default settings, used noisily.
  - heading: Insider or shadow IT?
    terms:
      - term: Insider threat
        cue: Harm done through access that the organization gave, contractors included.
      - term: Shadow IT
        cue: An unapproved app or device, adopted to get work done.
  - heading: Why was the data taken?
    terms:
      - term: Espionage
        cue: The victim is never meant to find out.
      - term: Blackmail
        cue: The victim is told, and given terms.
      - term: Political beliefs
        cue: The data is published free to support a cause.
sources:
  - NIST SP 800-12 Rev. 1, section 4.1
  - NIST CSRC Glossary, "advanced persistent threat" (SP 800-39)
