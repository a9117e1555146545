summary: Every way of building systems trades control against convenience. This objective asks who secures what in each model, and which weakness comes with it.
sections:
  - heading: Who is responsible?
    body:
      - On-premises, everything is yours, from the door locks up. In the cloud, a responsibility matrix divides the work, and the provider takes more as you move from infrastructure through platform to software as a service (IaaS, PaaS, SaaS).
      - Your data, your users' access and your accountability never transfer. A hybrid cloud links private and public environments, so policy has to match on both sides.
  - heading: How applications are packaged
    body:
      - A hypervisor runs virtual machines, each with its own operating system. Containers are lighter because they share the host's kernel, which also weakens their isolation. Serverless leaves you only functions and their permissions.
      - Microservices split an application into small parts joined by APIs. Infrastructure as code (IaC) builds all of these from files, so one mistake, or one fix, is copied everywhere.
  - heading: How networks are divided
    body:
      - An air gap removes every connection, leaving removable media as the main way in. VLANs separate traffic logically on shared switches. Software-defined networking (SDN) moves the control plane, which chooses where traffic goes, into a central controller. Like anything centralized, that brings consistency and a single point of failure.
  - heading: Devices that are hard to patch
    body:
      - Embedded systems do one job from firmware that only their maker can update. IoT devices add a network connection. Industrial control systems, including wide-area SCADA, put safety and availability first, and a real-time operating system (RTOS) must meet fixed deadlines. When patching is impossible, segmentation is the usual compensating control.
  - heading: Weighing the options
    body:
      - Look for the constraint that a question stresses. Availability is the share of time that a service works, and a high-availability design raises it with redundancy. Responsiveness is speed. Scalability is room to grow, and elasticity also shrinks again. Cost, ease of recovery, power and compute can each rule out a design.
contrasts:
  - heading: Which service model?
    terms:
      - term: IaaS
        cue: You patch the operating system.
      - term: PaaS
        cue: You bring code; the provider patches what runs it.
      - term: SaaS
        cue: You manage only data, accounts and settings.
  - heading: Which unit of computing?
    terms:
      - term: Virtual machine
        cue: Has its own kernel.
      - term: Container
        cue: Shares a kernel; fixed by rebuilding its image.
      - term: Serverless function
        cue: Runs on demand on hosts that you never see.
  - heading: How separate?
    terms:
      - term: Air gap
        cue: No link at all.
      - term: Data diode
        cue: A link that works one way.
      - term: VLAN
        cue: Shared hardware, separated by configuration.
sources:
  - NIST SP 800-145, section 2
  - NIST SP 800-190, section 3.5.2
  - NIST SP 800-82 Rev. 3, section 2.3.2
