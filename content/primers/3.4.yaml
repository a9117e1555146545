summary: Resilience keeps a service running when something fails, and recovery brings it back when that is not enough. The right design is the cheapest one that meets the limits on downtime (recovery time objective, RTO) and data loss (recovery point objective, RPO).
sections:
  - heading: Removing single points of failure
    body:
      - A load balancer spreads requests over independent servers, while a cluster's nodes cooperate as one system and fail over to each other. Duplicates can still share a weakness. Geographic dispersion answers a regional disaster, platform diversity answers a common bug, and multi-cloud answers a provider's outage.
      - For power, a UPS covers the first minutes and a generator covers the days after.
  - heading: Recovery sites
    body:
      - When a whole site is lost, work moves to another one. The more that is installed and running there beforehand, the faster the recovery and the higher the cost, so let the RTO make the choice.
  - heading: Planning and testing
    body:
      - Continuity of operations keeps essential work going, on paper if necessary. Capacity planning provides enough cross-trained people, technology and infrastructure. Tests rise in realism and risk. A tabletop exercise is discussion, a simulation acts out a staged event, parallel processing runs recovery systems beside production, and a failover test moves real users.
  - heading: Backups
    body:
      - The RPO sets how often to back up. Keep three copies on two kinds of media with one offsite, and keep one offline or immutable against ransomware. Encrypt backups, store the key separately, and prove them with test restores.
      - A snapshot gives a quick way back but depends on the original storage. Replication keeps a current copy, with no loss if it is synchronous, but it copies mistakes too. Journaling logs each change so that it can be replayed after a crash.
contrasts:
  - heading: Which recovery site?
    terms:
      - term: Hot
        cue: Running with current data, and ready in minutes to hours.
      - term: Warm
        cue: Has equipment but needs data restored, taking hours to days.
      - term: Cold
        cue: Space and utilities only, often taking weeks.
  - heading: Which backup type?
    terms:
      - term: Full
        cue: Copies everything and restores from one set.
      - term: Incremental
        cue: Changes since the last backup. Restore the full one and every incremental.
      - term: Differential
        cue: Changes since the last full backup. Restore that and the latest differential.
sources:
  - NIST SP 800-34 Rev. 1, section 3.4.3
  - NIST SP 800-34 Rev. 1, section 5.1.2
