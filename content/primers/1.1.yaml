summary: A security control is anything that reduces risk. The exam describes each control in two ways, by its category (how it is carried out) and by its type (what it does about a threat).
sections:
  - heading: Four categories
    body:
      - Ask who or what does the work. If a system does it, as with encryption or a firewall rule, the control is technical. If it is planning and oversight, such as a policy or a risk assessment, it is managerial.
      - If people perform it as part of daily work, such as reviewing logs or escorting visitors, it is operational. If it protects a place or a device in the real world, such as a fence or a lock, it is physical.
  - heading: Six types
    body:
      - Picture the timeline of an attack. Beforehand, directive controls tell people what to do, deterrent controls discourage an attempt, and preventive controls make the attempt fail. During or after the event, detective controls reveal it. Afterward, corrective controls limit the damage and restore service.
      - Compensating controls stand outside the timeline. They replace a required control that is not feasible, and they must give comparable protection against the same risk.
  - heading: Every control has both
    body:
      - Category and type are independent. A blocking firewall rule is technical and preventive, while a locked cage is physical and preventive. An analyst reading yesterday's logs is operational and detective. An acceptable use policy is managerial and directive. A good design mixes them, so that one control catches what another misses.
  - heading: Reading the question
    body:
      - One device can serve several types. A visible camera both deters and detects, but a dummy camera only deters and a hidden one only detects.
      - Classify the function that the question describes, not the product's name. Words such as "alert" and "review" point to detective, "restore" points to corrective, and "cannot be patched" or "instead" points to compensating.
contrasts:
  - heading: Preventive, deterrent or directive?
    terms:
      - term: Preventive
        cue: Stops even someone who is determined to try.
      - term: Deterrent
        cue: Works only if the attacker notices it and thinks again.
      - term: Directive
        cue: Gives instructions and relies on people to follow them.
  - heading: Corrective or compensating?
    terms:
      - term: Corrective
        cue: Something has gone wrong, and this repairs it.
      - term: Compensating
        cue: The proper control cannot be used, and this takes its place.
  - heading: Managerial or operational?
    terms:
      - term: Managerial
        cue: Decides and oversees what should be done.
      - term: Operational
        cue: People doing it, day after day.
sources:
  - NIST SP 800-221, section 3.5
