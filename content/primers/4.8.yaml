summary: On the exam, incident response has seven phases in a set order, so that people under pressure do the right thing next. Digital forensics keeps the evidence fit for court along the way.
sections:
  - heading: Seven phases
    body:
      - Preparation sets up the plan, team and tools. Detection notices a possible incident, and analysis confirms it and finds its scope. Containment stops the spread, eradication removes the attacker, and recovery restores service from a backup that predates the compromise. Lessons learned feeds improvements back into preparation.
      - When a question asks what to do next, work out which phase has just finished.
  - heading: Before and after
    body:
      - Training teaches each person their part. A tabletop exercise tests the plan through discussion, and a simulation has the team carry it out against a staged attack.
      - Root cause analysis asks why an incident was possible, so that it does not recur. It usually ends at a process that failed. Threat hunting starts without any alert, from a hypothesis that an intruder is already inside.
  - heading: Collecting evidence
    body:
      - When a lawsuit is expected, a legal hold suspends routine deletion. From the moment of collection, the chain of custody records every handover of evidence.
      - The order of volatility puts the shortest-lived data first, so acquire CPU cache, then RAM, then disk, then backups. That is why you disconnect an infected machine from the network but leave it running.
      - Image drives bit for bit through a write blocker, hash the original and the image to prove that they match, and analyze only a copy. The report states what the evidence shows, in enough detail for another examiner to repeat the work.
contrasts:
  - heading: Which phase?
    terms:
      - term: Containment
        cue: The threat is still present but can no longer spread.
      - term: Eradication
        cue: Malware, backdoors and the way in are removed.
      - term: Recovery
        cue: Systems return to production under close watch.
  - heading: Which legal term?
    terms:
      - term: Legal hold
        cue: Stop deleting, because a lawsuit is expected.
      - term: Chain of custody
        cue: Record who had the evidence, when and why.
      - term: E-discovery
        cue: Find, review and hand over electronic records.
  - heading: Talk or do?
    terms:
      - term: Tabletop exercise
        cue: People discuss a scenario and touch no systems.
      - term: Simulation
        cue: People respond with their real tools.
sources:
  - NIST SP 800-61 Rev. 2, section 3.3
  - NIST SP 800-86, section 4.2.2
